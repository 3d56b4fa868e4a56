from fastapi import APIRouter

router = APIRouter(tags=["oc_messages"])
