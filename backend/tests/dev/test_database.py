import pytest
from pydantic import PostgresDsn

from dev.database import create_migrated_database


def test_unreachable_server_error_names_address_and_setting(unused_tcp_port):
    database_url = PostgresDsn(f"postgresql://postgres:secret@127.0.0.1:{unused_tcp_port}/penlight")

    with pytest.raises(SystemExit, match=rf"unreachable at 127.0.0.1:{unused_tcp_port}\..*DATABASE_URL"):
        create_migrated_database(database_url, drop_existing=False)
