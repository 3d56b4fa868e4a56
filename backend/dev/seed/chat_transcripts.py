"""The seeded conversations of kiki's OCs, oldest first."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class Conversation:
    age: timedelta
    # (the user's message, the OC's reply)
    exchanges: list[tuple[str, str | None]]
    # Precedes the exchanges, and is unread if there are none.
    proactive_message: str | None = None


MEMORIES_BY_OC_NAME = {
    "Mira": [
        "Kiki is auditioning for the school musical",
        "Kiki's cat is called Nori",
        "Our meeting place is the observatory roof",
    ],
    "Juno": ["Kiki owes Juno one melon soda"],
    "Ash": ["We are writing a song called Last Train Home"],
}

CONVERSATIONS_BY_OC_NAME = {
    "Mira": [
        Conversation(
            timedelta(days=5, hours=2),
            [
                ("can't sleep. what's the sky doing?", "*She slides the dome open.* Showing off. Come and look."),
                ("what does Orion sound like?", "Three low bells in a row. His belt is always a little flat."),
                ("lol poor Orion", "*She lowers her voice.* Don't tell him. He practices every winter."),
                ("my cat just sat on my homework", "A scholar! What's the name of this fine critic?"),
                ("Nori", "*She writes it in the corner of her star chart.* There. Now Nori is official."),
            ],
        ),
        Conversation(
            timedelta(days=3, hours=4),
            [
                ("I did something scary today", "*She sets down her tea.* Good scary or bad scary?"),
                ("I signed up to audition for the musical", "Kiki! That's the very best kind. Which part?"),
                ("the lighthouse keeper. she has one solo", "One is plenty. The North Star only knows one note."),
                ("what if my voice cracks", "Then it twinkles. That's all twinkling is, you know. Light, wobbling."),
                (
                    "ok that actually helped",
                    "*She beams.* Good. Have you told Mochi? A friend in the hallway helps too.",
                ),
            ],
            proactive_message="A meteor went by in B flat. What's the best thing you heard today?",
        ),
        Conversation(
            timedelta(days=2, hours=1),
            [
                ("practiced for an hour. the high note hates me", "Are you reaching up for it, or landing on it?"),
                ("...reaching", "*She lets a feather drift onto the desk.* Try it like that. From above."),
                ("WAIT it worked", "*She claps so hard that her star clip slips.* Again, before it gets away!"),
                ("Nori left the room", "Overcome with emotion, surely."),
            ],
        ),
        Conversation(
            timedelta(hours=20),
            [
                ("it's tomorrow. I'm so nervous", "*She scoots over on the roof.* In for four, out for six. With me."),
                ("Mochi is walking me there", "Then you have a friend, a song and a feather. That's everything."),
                ("going to bed. wish me luck", "*She hums three soft notes.* Luck, from the whole sky. Sleep well."),
            ],
        ),
        Conversation(timedelta(minutes=25), [], proactive_message="Did the audition go okay? Tell me everything!"),
    ],
    "Juno": [
        Conversation(
            timedelta(hours=2, minutes=10),
            [
                ("how was rehearsal?", "*Juno drops onto the amp.* Loud. Two strings down, zero regrets."),
                ("the neighbors must love you", "They bang on the wall in perfect time. I call that a rhythm section."),
                ("I still owe you a melon soda", "*Juno reties both sneakers.* Double or nothing. Name the contest."),
                ("race you to the rooftop", None),
            ],
        )
    ],
    "Ash": [
        Conversation(
            timedelta(days=4, hours=3),
            [
                ("I sent you the new lyrics", "*Ash slides one headphone off.* Read them. Twice."),
                ("and??", "The line about the empty platform is good. Annoyingly good."),
                ("so the song is done?", "The second verse still needs work."),
            ],
        )
    ],
}
