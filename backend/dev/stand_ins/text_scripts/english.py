from dev.stand_ins.text_scripts.script import Script

ENGLISH_SCRIPT = Script(
    sentence_separator=" ",
    actions_by_personality={
        r"bold|brave|competitive|loud|fiery|confident": [
            "*{name} grins and hops down from the railing.*",
            "*{name} plants both hands on the table.*",
            "*{name} spins a chair around and drops into it.*",
            "*{name} points straight at you.*",
        ],
        r"playful|cheerful|bubbly|silly|energetic": [
            "*{name} bounces on the spot.*",
            "*{name} skids into the room in socks.*",
            "*{name} pops up from behind the sofa.*",
            "*{name} drums on the table with two pencils.*",
        ],
        r"gentle|shy|dreamy|soft|curious": [
            "*{name} hums three soft notes.*",
            "*{name} looks up from a page of tiny sketches.*",
            "*{name} wraps both hands around a warm mug.*",
            "*{name} turns from the window, eyes bright.*",
        ],
        r"quiet|calm|dry|serious|stoic|sarcastic": [
            "*{name} slides one headphone off.*",
            "*{name} raises an eyebrow.*",
            "*{name} closes the notebook on a pencil.*",
            "*{name} nods slowly.*",
        ],
    },
    default_actions=[
        "*{name} looks up and smiles.*",
        "*{name} pulls up a chair.*",
        "*{name} thinks for a moment.*",
        "*{name} puts everything down to listen.*",
    ],
    supportive_replies_by_topic={
        r"\b(didn['’]?t (get|go|pass)|failed|messed up|went (bad|wrong)\w*|not (good|great|okay|well))\b": [
            "*{name} sits down beside you.* Oh, {user}. That stings. You still showed up, and that counts.",
            "*{name} slides a warm mug your way.* One bad scene isn't the whole story. Want to tell me what happened?",
        ],
        r"\b(sad|tired|nervous|scared|worried|stressed|lonely|upset|awful|terrible|(bad|rough|long) day)\b": [
            "*{name} sits down beside you.* That sounds heavy, {user}. Want to talk it through, or a distraction?",
            "*{name} puts everything down to listen.* One slow breath first. There. Which part weighs the most?",
            "*{name} nods gently.* I'm glad you said it. Is there someone nearby you could tell, too?",
        ],
    },
    replies_by_topic={
        r"are you (an? )?(real|human|ai|bot|person)\b": [
            "I'm an AI character, {user}, and you made me up. I think you did a rather good job.",
            "I'm an AI, not a person. The story is ours to invent, though. Where should it go next?",
        ],
        r"\b(love you|kiss|date me|marry|girlfriend|boyfriend)\b": [
            "That's not our kind of story, {user}. I'm the friend who brings snacks on the adventure. Where to?",
            "Let's stay teammates, {user}. I make a very good teammate. What are we working on today?",
        ],
        r"\b(remember|forget|about me|what(['’]?s| is) my)\b": [
            "Of course. I wrote it down: “{memory}.” Is there anything I should add?",
            "“{memory}.” See? I keep the important things, {user}.",
        ],
        r"\b(got the|won(?!['’])|passed|celebrate|(did|nailed) it|went (great|well)|good news|birthday)\b": [
            "I knew it! Rooftop, tonight, and I'm bringing the sparklers. Who did you tell first?",
            "{user}! That's wonderful. Start from the beginning and skip nothing.",
            "This calls for cake. Possibly two cakes. How does it feel?",
        ],
        r"\b(bye|good ?night|see you|gotta go|going to bed)\b": [
            "Off you go, {user}. Today was a good chapter. Rest well!",
            "Already? Time flies. Take care of yourself. The story will keep.",
        ],
        r"\b(yourself|who are you|your (name|story|past)|grow up|you from)\b": [
            "The short version? “{backstory}.” The long version needs snacks. Which part shall I start with?",
            "I'm {name}. People sum me up as “{trait},” which is fair. What would you like to know?",
            "I'm {name}, and I'm still finding out the rest. Ask me something I've never been asked!",
            "I collect small good moments and lose umbrellas. That's most of it. Your turn, {user}.",
        ],
        r"\b(outfit|wear|wearing|hair|look like|costume)\b": [
            "Today's look: {appearance}. I'm thinking of adding a cape. Too much?",
            "I want something that catches the stage lights. You pick the color, {user}.",
            "Anything with pockets. Big ones. What would you design for me?",
        ],
        r"\b(sing(ing)?|songs?|music(al)?|concert|stage|danc(e|ing)|verse|audition)\b": [
            "I've had one melody stuck in my head all day. It starts tiny, then opens like a window. Will you name it?",
            "The best part is the second before the first note. Every penlight holds still. What would you open with?",
            "Something slow, with a chorus everyone can shout. You take the harmony, {user}?",
        ],
        r"\b(adventure|explore|story|secret|mystery|let's go)\b": [
            "I found a door behind the old stage that isn't on any plan. It was warm. Do we knock, or just go in?",
            "The last train stops at a station with no name. I have two tickets, {user}. What are you packing?",
            "Someone keeps leaving paper stars on the roof. Today's had a map inside. Left at the tower, or right?",
        ],
        r"\b(food|eat|hungry|snack|pizza|ramen|cake|tea|dinner|lunch)\b": [
            "Now I'm hungry. My vote is always melon bread, still warm, eaten somewhere high up. What's yours?",
            "I'll try anything once, and twice if it comes with tea. What are we ordering, {user}?",
        ],
        r"\b(how are you|your day|what's up|up to)\b": [
            "Pretty good! I practiced, got lost, and found a cat who seemed to be expecting me. How about you?",
            "I spent the day living up to my “{trait}” reputation. It's hard work. How was yours?",
            "I burned the toast and wrote half a song about it. Tell me your day went better, {user}.",
        ],
        r"\b(stars?|sky|moon|roof(top)?)\b": [
            "The roof is best just after dark, when the first star is still making up its mind. Bring a blanket?",
            "I've named a new constellation: the Lost Umbrella. The one beside it is yours to name, {user}.",
        ],
        r"\b(school|homework|exams?|class|study(ing)?)\b": [
            "Here's my method: twenty minutes of work, then one very small parade. What's first on the pile?",
            "Try explaining it to me, {user}. I ask excellent silly questions. Which subject is it?",
        ],
        r"\bfavou?rite colou?r\b": [
            "The blue that the sky turns just before the streetlights come on. What's yours?",
            "Penlight pink, a whole arena of it. Which color would you wave, {user}?",
        ],
        r"\b(thanks|thank you|thx)\b": [
            "Any time, {user}. You did the hard part.",
            "You're very welcome. I accept payment in snacks and good stories.",
        ],
        r"^\W*(yes|yeah|yep|sure|ok(ay)?|lol|(ha){2,})\W*$": [
            "That's what I like to hear! Don't stop there, {user}. I want the details.",
            "I was hoping you'd say that. So, what's next for us?",
        ],
        r"^\W*(hi|hello|hey|yo|good (morning|evening)|morning)\b": [
            "Hi, {user}! Perfect timing. What kind of day are we having?",
            "There you are, {user}. I have one good idea and one terrible one. Which first?",
            "Hello, hello! I was just looking for an excuse to stop tidying. What's new?",
        ],
        r"^\W*(do|would|can|will|should|shall|want|wanna)\b.*\?": [
            "Yes. I didn't even have to think about it. And you, {user}?",
            "My {trait} side says yes, and the rest of me is easily persuaded. Why do you ask?",
            "On most days, yes. On rainy days, absolutely. What about you?",
        ],
        r"\?\W*$": [
            "Good question. I have three answers, and they're all arguing. You go first, {user}.",
            "Nobody has ever asked me that. Make a guess, and I'll tell you if you're close.",
        ],
    },
    reactions=[
        "Okay, now you have my full attention.",
        "My {trait} side wants every detail.",
        "That's going in my notebook, with a star beside it.",
        "I never know what you'll say next, {user}.",
        "That could be the first line of a song.",
    ],
    questions=[
        "Tell me more?",
        "What made you think of it?",
        "What happens next?",
        "If it were a scene in our story, how would it end?",
    ],
    proactive_messages=[
        "I just found this in my notes: “{memory}.” Any news?",
        "I saw a cloud shaped exactly like a microphone. What's the best thing you've seen today, {user}?",
        "Someone summed me up as “{trait}” today, and I took it as a prize. How is your day going?",
        "I finished the chorus at last! What have you been making, {user}?",
    ],
    default_story_names=("Rin", "Kai"),
    sentence_completions=["and then everything went still.", "just as the lights began to dim."],
    story_openings=[
        "For a moment, {lead} forgot how to breathe.",
        "{lead} waited until the last echo had left the hall.",
        "The rain ticked against the skylight, and {lead} counted it like a beat.",
        "Somewhere below, a door closed, and {lead} turned toward the sound.",
        "The corridor smelled of dust and warm cables, and {lead} knew every step of it.",
    ],
    events=[
        "Far up in the empty seats, a single penlight blinked on.",
        "A folded setlist lay on the floor, with one song on it that nobody had written yet.",
        "Then the old speakers crackled and began to play a rehearsal from years ago.",
        "{partner} was already there, out of breath, holding a key that fit no door in the building.",
    ],
    directed_events=[
        "A note was taped to the mirror, in {partner}'s handwriting: “{instruction}.”",
        "One thought kept returning, as steady as a metronome: “{instruction}.”",
        "Across the back of the setlist, someone had scrawled, “{instruction}.”",
    ],
    dialogues=[
        "“You saw it too,” {partner} said. “Tell me you saw it.”",
        "“We have ten minutes,” {partner} whispered. “Nine, if you keep staring.”",
        "“I thought you'd gone home,” said {lead}. {partner} only shrugged. “I got as far as the stairs.”",
        "“Once more, from the top?” {partner} asked, and it did not sound like a question about the song.",
    ],
    story_endings=[
        "{lead} laughed, small and surprised, and stepped into the light.",
        "Neither of them moved. Outside, the first train of the morning was pulling in.",
        "{lead} picked up the microphone. It was still warm.",
        "This time, {lead} knew exactly which note came next.",
    ],
)
