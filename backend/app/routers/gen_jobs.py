from fastapi import APIRouter

router = APIRouter(tags=["gen_jobs"])
