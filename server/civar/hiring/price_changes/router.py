from fastapi import APIRouter

router = APIRouter(tags=["price changes"])
