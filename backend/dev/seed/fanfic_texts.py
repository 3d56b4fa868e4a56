from dataclasses import dataclass


@dataclass(frozen=True)
class SeedStory:
    author_handle: str
    title: str
    character_names: list[str]
    is_published: bool
    # Markdown with "# " headings, "> " quotes, "- " lists and *italics*.
    blocks: list[str]


SEED_STORIES = [
    SeedStory(
        author_handle="kiki",
        title="The Last Encore",
        character_names=["Aria", "Mira"],
        is_published=False,
        blocks=[
            "The arena was empty when Aria heard the humming again. It came from row forty, where a single penlight "
            "was still glowing.",
            "She climbed over the barrier with her stage boots in one hand. Confetti stuck to her socks.",
            "“The show’s over,” she called.",
        ],
    ),
    SeedStory(
        author_handle="inkwell",
        title="Lost and Found, Gate C",
        character_names=["Ren", "Aria"],
        is_published=True,
        blocks=[
            "Every night, after the last train took the crowd away, Ren went down to Gate C and read the lost and "
            "found like other people read the news.",
            "Tonight’s box held:",
            "- eleven hair ties, all pink\n- one left shoe\n- a letter with no stamp, folded until it was soft",
            "“That’s private,” said Aria, who had followed him with two cans of cocoa.",
            "“It’s addressed to me.” He turned it over. It said *Ren*, and under that, smaller, *if I’m brave enough*.",
            "> I failed my audition in March. I was going to quit, and then you forgot the second verse in Osaka, "
            "and laughed, and started again. I have another one on Tuesday.",
            "Ren had not slept for a week after Osaka. He had watched the clip four hundred times, and not once had "
            "he noticed the laugh.",
            "# Tuesday",
            "There was no name, so there was nowhere to send a reply. But on Tuesday at nine in the morning, an hour "
            "when no idol has ever willingly been awake, Ren posted five words.",
            "*You can always start again.*",
            "Somewhere, in a corridor full of folding chairs, a phone lit up.",
        ],
    ),
    SeedStory(
        author_handle="kiki",
        title="A Field Guide to Falling Stars",
        character_names=["Mira", "Pip"],
        is_published=True,
        blocks=[
            "The first rule of catching a falling star is to bring oven mitts. Pip had brought a sandwich.",
            "“It’s a big sandwich,” Pip said. “It could land on it.”",
            "Mira did not answer. She was lying on the observatory roof with her eyes shut, listening, because stars "
            "go flat just before they fall. This one had been slipping since Thursday.",
            "It came down at ten past two, in the tomato patch, no larger than a plum. It was humming the same three "
            "notes over and over, like someone who has walked into a room and forgotten why.",
            "Mira knelt in the dirt and sang it the fourth.",
            "The star went very still. Then it rose, past the gutter and the weathervane and the one thin cloud, "
            "singing the whole way, and slid back into its place.",
            "“It took my sandwich,” said Pip.",
            "And that is why, on clear nights, the third star of the Lyre looks *slightly* triangular.",
        ],
    ),
    SeedStory(
        author_handle="inkwell",
        title="Power Cut at the Summer Festival",
        character_names=["Sol", "Haru"],
        is_published=True,
        blocks=[
            "The lights went out in the middle of the chorus, and six thousand people heard the sea for the first "
            "time all evening.",
            "Sol tapped her microphone. Nothing. Behind her, Haru was already unplugging his guitar with the calm of "
            "someone who had grown up on an island.",
            "“Twenty minutes,” he said. “Maybe tomorrow.”",
            "“I can’t reach the back without speakers.”",
            "“So reach the front.”",
            "She sat down on the edge of the stage and sang to the first row, no louder than she sang while washing "
            "dishes. The first row turned around and sang it to the second. The song travelled up the beach one line "
            "late, then two, a penlight waking wherever it arrived.",
            "> By the time it reached the dunes it was a round, and nobody had planned it.",
            "The power came back at 9:41. The engineer looked at the beach, looked at the switch, and decided to "
            "finish his tea.",
        ],
    ),
    SeedStory(
        author_handle="inkwell",
        title="The 4 a.m. Noodle Treaty",
        character_names=["Yuna", "Nova"],
        is_published=True,
        blocks=[
            "According to every magazine, Yuna and Nova were rivals. According to the vending machine on the ninth "
            "floor, there was one cup of noodles left.",
            "“I was here first,” said Nova, from inside a hood.",
            "“I have exact change,” said Yuna, from behind sunglasses.",
            "They negotiated for as long as the water took to boil, and wrote the terms on a napkin.",
            "# The terms",
            "- Nova gets the broth.\n- Yuna gets the little fish cake.\n- Nobody mentions the charts.",
            "They ate on the floor, passing one fork. Nova admitted that she practised Yuna’s high note in the "
            "shower. Yuna admitted that she could only hit it when she was trying to beat Nova.",
            "“So if I retired,” Nova said slowly, “you’d be ruined.”",
            "“Completely.”",
            "Nova pulled the napkin back and added a fourth line. *Neither party is allowed to quit.*",
        ],
    ),
]
