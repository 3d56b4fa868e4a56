pytest_plugins = [
    "tests.fixtures.chats",
    "tests.fixtures.database",
    "tests.fixtures.integrations",
    "tests.fixtures.http",
    "tests.fixtures.sockets",
    "tests.fixtures.moderation",
]
