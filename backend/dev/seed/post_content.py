"""The captions and comments of the seeded posts. Each list of posts is ordered from newest to oldest."""

from app.models.gen_jobs import GenJobStyle
from app.models.posts import PostKind

# (idol, suffixes of files under artwork/idols, caption)
IDOL_POSTS: list[tuple[str, list[str], str]] = [
    ("Aria", ["stage", "banner"], "You turned the whole arena pink tonight. I’m still shaking. Thank you!"),
    ("Yuna", ["portrait"], "Jacket shoot for “Orbit Lullaby”. Out on Friday at midnight, so put the kettle on."),
    ("Ren", ["portrait"], "Missed the last train on purpose. Walked home and finished the bridge."),
    ("Sol", ["portrait"], "One day off and I spent all of it in the sea. No regrets, some sunburn."),
    ("Nova", ["portrait"], "Recorded the sound of snow under my boots. It’s the snare on track three."),
    ("Haru", ["portrait"], "Today’s latte art was meant to be a cat. Please tell me that you see a cat."),
    ("Aria", [], "Setlist emergency! One slot left for Saturday. Which song do you need to hear?"),
    ("Ren", ["stage"], "Ten thousand people went silent for one note. I’ll remember that."),
    ("Sol", ["stage", "banner"], "Who learned the chorus dance already? I saw you, block C!"),
    ("Yuna", [], "It’s 3 a.m. and the last verse finally rhymes. Sleep well, everyone."),
    ("Aria", ["portrait"], "Snuck out of rehearsal to see the blossoms. Don’t tell Sol."),
    ("Haru", ["stage"], "First solo stage: done! I only forgot one step."),
    ("Nova", ["stage"], "New synth, new intro, same volume complaints from Ren."),
    ("Yuna", ["stage"], "A violet ocean, all the way to the back row. I almost forgot to sing."),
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

# (author's handle, idol, style applied to the idol's avatar, caption)
GENERATED_FAN_ART = [
    ("rue", "Ren", GenJobStyle.MANGA, "If Ren had his own manga"),
    ("tavi", "Aria", GenJobStyle.RETRO, "Aria, but it’s 1986"),
    ("mochi", "Yuna", GenJobStyle.PASTEL, "Yuna in soft focus"),
    ("inkwell", "Sol", GenJobStyle.RETRO, "Found on an old cassette"),
    ("mochi", "Nova", GenJobStyle.PASTEL, "Mint macaron Nova"),
    ("rue", "Haru", GenJobStyle.MANGA, "Chapter one: the new kid"),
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
