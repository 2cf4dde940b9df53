from fastapi import APIRouter

router = APIRouter(tags=["quote requests"])
