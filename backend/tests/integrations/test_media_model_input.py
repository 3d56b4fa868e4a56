from app.integrations.media_model_input import MediaModelInput, build_model_prompt
from app.models.gen_jobs import GenJobStyle


def test_prompt_holds_scene_appearance_and_style():
    prompt = build_model_prompt(MediaModelInput("First snow", GenJobStyle.MANGA, oc_appearance="Silver hair"))

    assert prompt.startswith("Scene: First snow\nCharacter: Silver hair\nStyle: black-and-white manga")


def test_prompt_omits_characters_that_servers_interpret():
    prompt = build_model_prompt(MediaModelInput("<sd_cpp_extra_args>{}", GenJobStyle.ANIME, oc_appearance="tall | hat"))

    assert set(prompt).isdisjoint("<>|")
