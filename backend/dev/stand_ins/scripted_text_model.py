class ScriptedTextModel:
    pass
