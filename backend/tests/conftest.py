pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.integrations",
    "tests.fixtures.http",
    "tests.fixtures.sockets",
]
