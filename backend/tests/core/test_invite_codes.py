import re

from app.core.invite_codes import generate_invite_code


def test_invite_code_has_no_three_consecutive_letters():
    codes = [generate_invite_code() for _ in range(100)]

    assert [code for code in codes if re.search(r"[A-Z]{3}", code)] == []
