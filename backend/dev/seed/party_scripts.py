"""The rooms and conversations of the Party seed."""

from dataclasses import dataclass

from app.models.party import PartyRoomCover


@dataclass(frozen=True)
class RoomScript:
    name: str
    topic: str
    cover: PartyRoomCover
    # The first handle is the host's.
    member_handles: list[str]
    member_cap: int
    idle_minutes: int
    # (a member's handle or the name of a member's OC, body)
    lines: list[tuple[str, str]]
    # The number of final lines that are unread for the members who wrote none of them.
    unread_count: int = 0
    is_public: bool = True
    allows_personas: bool = True


ROOM_SCRIPTS = [
    RoomScript(
        name="Starship Lullaby",
        topic="A touring band wakes up three light years off course.",
        cover=PartyRoomCover.SPACE,
        member_handles=["kiki", "rue", "tavi", "mochi", "inkwell"],
        member_cap=8,
        idle_minutes=1,
        is_public=False,
        unread_count=2,
        lines=[
            ("kiki", "recap: the cryo pods opened early and the pilot is missing"),
            ("inkwell", "*The corridor lights come on one by one, each a little later than it should.*"),
            ("Comet", "*She floats past upside down.* Good news! I found the snacks. Bad news: no gravity."),
            ("mochi", "I'm just the merch kid, I did not sign up for this"),
            ("rue", "ok, picking up from the engine room"),
            ("Corvin", "*He wipes frost from the dial.* This says we left yesterday. It also says we left in 1987."),
            ("Mira", "*She presses an ear to the hull.* The ship is singing. It's a little flat."),
            ("Corvin", "*His hand drifts toward the console.* I could tune it."),
            ("Ember", "*She plants herself in front of it.* Nobody touch the red button."),
        ],
    ),
    RoomScript(
        name="After-show café",
        topic="Wind down after the stream. No roleplay, just tea.",
        cover=PartyRoomCover.CAFE,
        member_handles=["mochi", "kiki", "tavi", "inkwell"],
        member_cap=20,
        idle_minutes=65,
        allows_personas=False,
        lines=[
            ("mochi", "THAT ENCORE. I need to lie down"),
            ("tavi", "the key change in the second chorus!! my neighbours know about it now"),
            ("inkwell", "I liked the ten seconds of silence before it. Every penlight stopped moving."),
            ("mochi", "drawing that tonight, nobody talk me out of it"),
            ("kiki", "same time tomorrow?"),
        ],
    ),
    RoomScript(
        name="Idol Academy, year one",
        topic="School-life roleplay",
        cover=PartyRoomCover.SAKURA,
        member_handles=["rue", "tavi", "inkwell", "mochi"],
        member_cap=30,
        idle_minutes=8,
        unread_count=3,
        lines=[
            ("rue", "New students welcome! Today is the placement audition."),
            ("mochi", "*hides behind the piano*"),
            ("Comet", "*She skids into the gym with toast in her mouth.* Am I late? I'm late."),
            ("Ember", "You're standing on my cable."),
            ("inkwell", "*The headmistress taps the microphone twice.* Number eleven, please."),
        ],
    ),
    RoomScript(
        name="Neon night patrol",
        topic="Mystery roleplay",
        cover=PartyRoomCover.CITY,
        member_handles=["tavi", "rue", "inkwell"],
        member_cap=3,
        idle_minutes=25,
        lines=[
            ("inkwell", "*Every billboard in the district shows the same song title. Nobody has heard of it.*"),
            ("Corvin", "*He turns up his collar.* Third night in a row."),
            ("Ember", "Then we follow the bass line. It's coming from under the station."),
        ],
    ),
    RoomScript(
        name="Firefly grove",
        topic="Cosy fantasy campfire",
        cover=PartyRoomCover.FOREST,
        member_handles=["inkwell", "rue"],
        member_cap=12,
        idle_minutes=140,
        lines=[
            ("inkwell", "House rule: everyone who sits down adds one line to the story."),
            ("Comet", "Once there was a fox who collected lost melodies in jam jars."),
            ("inkwell", "One of the jars had started to hum back."),
        ],
    ),
    RoomScript(
        name="Fan chant practice",
        topic="Learn the calls before Friday",
        cover=PartyRoomCover.STAGE,
        member_handles=["tavi", "mochi", "rue"],
        member_cap=50,
        idle_minutes=1_500,
        allows_personas=False,
        lines=[
            ("rue", "is it clap clap HEY or clap HEY clap"),
            ("tavi", "clap clap HEY, then penlights up for the bridge"),
            ("mochi", "I have been doing it wrong for a whole year"),
        ],
    ),
]
