from uuid import uuid4

import pytest

from app.core.errors import ErrorCode, UnavailableError
from app.integrations.store_receipt_verifier import StoreReceiptVerifier
from app.schemas.billing import Receipt


@pytest.mark.parametrize(("store", "settings_prefix"), [("app_store", "APP_STORE_"), ("google_play", "GOOGLE_PLAY_")])
async def test_unconfigured_store_refuses_and_names_its_settings(store, settings_prefix):
    verifier = StoreReceiptVerifier(http_client=None, app_store=None, google_play=None)

    with pytest.raises(UnavailableError, match=settings_prefix) as error:
        await verifier.verify_receipt(Receipt(store=store, product_id="credits_20", token="token"), uuid4())

    assert error.value.code is ErrorCode.STORE_NOT_CONFIGURED
