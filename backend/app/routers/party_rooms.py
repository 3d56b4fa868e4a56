from fastapi import APIRouter

router = APIRouter(tags=["party_rooms"])
