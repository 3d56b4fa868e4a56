"""The captions and comments of the seeded posts. Each list of posts is ordered from newest to oldest."""

from typing import NamedTuple

from app.models.gen_jobs import GenJobStyle
from app.models.posts import PostKind


class IdolPostSeed(NamedTuple):
    idol_name: str
    # Of the files under artwork/idols.
    file_suffixes: list[str]
    caption: str
    comment_bodies: list[str]


IDOL_POSTS = [
    IdolPostSeed(
        "Aria",
        ["stage", "banner"],
        "You turned the whole arena pink tonight. I’m still shaking. Thank you!",
        [
            "I was in row 40 and I swear you waved at me",
            "My voice is gone and it was worth it",
            "That encore!! I’m still not over it",
        ],
    ),
    IdolPostSeed(
        "Yuna",
        ["portrait"],
        "Jacket shoot for “Orbit Lullaby”. Out on Friday at midnight, so put the kettle on.",
        ["Kettle is on. Alarm is set.", "The planet in the background, hello??"],
    ),
    IdolPostSeed(
        "Ren",
        ["portrait"],
        "Missed the last train on purpose. Walked home and finished the bridge.",
        ["Only you would call that a writing method", "Play us ten seconds of it, please"],
    ),
    IdolPostSeed(
        "Sol",
        ["portrait"],
        "One day off and I spent all of it in the sea. No regrets, some sunburn.",
        ["Sunscreen, captain. We talked about this.", "You earned that day off"],
    ),
    IdolPostSeed(
        "Nova",
        ["portrait"],
        "Recorded the sound of snow under my boots. It’s the snare on track three.",
        ["Now I’ll hear snow every time it plays", "Release the sample pack!"],
    ),
    IdolPostSeed(
        "Haru",
        ["portrait"],
        "Today’s latte art was meant to be a cat. Please tell me that you see a cat.",
        ["I see a cat! A very round one", "That’s a bear, Haru, and I love it"],
    ),
    IdolPostSeed(
        "Aria",
        [],
        "Setlist emergency! One slot left for Saturday. Which song do you need to hear?",
        ["“Pink Comet”, no question", "The acoustic one from your debut, please!"],
    ),
    IdolPostSeed(
        "Ren",
        ["stage"],
        "Ten thousand people went silent for one note. I’ll remember that.",
        ["I held my breath for the whole note", "You could hear the lights humming"],
    ),
    IdolPostSeed(
        "Sol",
        ["stage", "banner"],
        "Who learned the chorus dance already? I saw you, block C!",
        ["BLOCK C MENTIONED", "I practised in my kitchen for a week"],
    ),
    IdolPostSeed(
        "Yuna",
        [],
        "It’s 3 a.m. and the last verse finally rhymes. Sleep well, everyone.",
        ["Now it’s your turn to sleep", "Can’t wait to hear that verse"],
    ),
    IdolPostSeed(
        "Aria",
        ["portrait"],
        "Snuck out of rehearsal to see the blossoms. Don’t tell Sol.",
        ["Sol can read this, you know", "Your secret is safe with all of us"],
    ),
    IdolPostSeed(
        "Haru",
        ["stage"],
        "First solo stage: done! I only forgot one step.",
        ["Nobody noticed, I promise", "Our youngest is all grown up"],
    ),
    IdolPostSeed(
        "Nova",
        ["stage"],
        "New synth, new intro, same volume complaints from Ren.",
        ["Ren is wrong, turn it up", "That intro shook my seat"],
    ),
    IdolPostSeed(
        "Yuna",
        ["stage"],
        "A violet ocean, all the way to the back row. I almost forgot to sing.",
        ["Back row here. We saw you too!", "I’ve never seen so much violet"],
    ),
]

# (author's handle, idol, file under artwork/fan-art, caption)
FAN_ART = [
    ("mochi", "Aria", "aria-1", "Tiny encore"),
    ("tavi", "Sol", "sol-1", "Patron saint of sunshine"),
    ("rue", "Nova", "nova-1", "Nova, player one"),
    ("kiki", "Yuna", "yuna-2", "My tour scrapbook, page 12"),
    ("tavi", "Ren", "ren-1", "Last Train tour poster"),
    ("mochi", "Haru", "haru-1", "Six moods of Haru"),
    ("inkwell", "Yuna", "yuna-1", "Sketched during the livestream"),
    ("mochi", "Aria", "aria-2", "My first watercolour. Be gentle!"),
]

# (author's handle, idol, suffix of the file under artwork/idols, style applied to it, caption)
GENERATED_FAN_ART = [
    ("rue", "Ren", "avatar", GenJobStyle.MANGA, "If Ren had his own manga"),
    ("tavi", "Aria", "avatar", GenJobStyle.RETRO, "Aria, but it’s 1986"),
    ("mochi", "Yuna", "avatar", GenJobStyle.PASTEL, "Yuna in soft focus"),
    ("inkwell", "Sol", "avatar", GenJobStyle.RETRO, "Found on an old cassette"),
    ("mochi", "Nova", "avatar", GenJobStyle.PASTEL, "Mint macaron Nova"),
    ("rue", "Haru", "avatar", GenJobStyle.MANGA, "Chapter one: the new kid"),
    ("inkwell", "Ren", "stage", GenJobStyle.RETRO, "Ren live, on VHS"),
    ("tavi", "Nova", "stage", GenJobStyle.MANGA, "Final boss entrance"),
    ("rue", "Sol", "portrait", GenJobStyle.PASTEL, "Peach soda summer"),
    ("tavi", "Haru", "portrait", GenJobStyle.PASTEL, "Café Haru, now open"),
]

COMMENT_BODIES_BY_KIND = {
    PostKind.IDOL_POST: [
        "I was not ready for this today",
        "Please get some rest too!",
        "Already counting the days to the next show",
        "My penlight batteries are fully charged",
        "This made my whole week",
        "Greetings from São Paulo! Come and see us",
        "今日も最高でした！",
        "Reading this in class and trying not to scream",
        "So proud of you",
        "The notification made me drop my phone",
        "Four years a fan and it keeps getting better",
        "Showed this to my mum and now she’s a fan too",
        "Exams tomorrow. This is the energy I needed",
        "Hello from Manila!",
        "ずっと応援してます",
        "Drink some water and eat something warm",
        "Brb, drawing this",
        "Saving up for the next tour as we speak",
    ],
    PostKind.FAN_ART: [
        "the details on this!!",
        "How long did it take you?",
        "This needs to be official merch",
        "You got the expression exactly right",
        "New wallpaper, thank you",
    ],
    PostKind.OC_SHARE: [
        "I need to know everything about this character",
        "That backstory got me",
        "Our OCs would be best friends",
        "Bring them to the next Party!",
    ],
    PostKind.CARD: [
        "I would trade my whole binder for this one",
        "That quote is perfect",
        "Ultra rare pull",
        "Please make a full set",
    ],
    PostKind.FANFIC: [
        "The last line. I need a minute.",
        "Is there going to be a part two?",
        "I could hear every word in their voice",
        "Read it twice on the bus and missed my stop",
    ],
}
