from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.gen_jobs import GenJobFailureReason, GenJobKind, GenJobSource, GenJobStatus, GenJobStyle
from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.media import MediaResponse
from app.schemas.ocs import OcSummary

ResultCount = Literal[1, 2, 4]


class GenJobRequest(ApiModel):
    client_request_id: UUID
    kind: GenJobKind
    prompt: Annotated[TrimmedText, Field(min_length=1, max_length=500)]
    style: GenJobStyle
    oc_id: UUID | None = None
    result_count: ResultCount = 1
    source: GenJobSource = GenJobSource.STANDALONE
    confirmed_credit_cost: int = Field(default=0, ge=0, description="The most credits that the user agreed to spend.")

    @model_validator(mode="after")
    def validate_video_result_count(self) -> Self:
        if self.kind is GenJobKind.VIDEO and self.result_count != 1:
            raise ValueError("resultCount must be 1 when kind is video")
        return self


class GenJobListQuery(ApiModel):
    oc_id: UUID | None = None
    source: GenJobSource | None = None
    cursor: str | None = Field(default=None, max_length=200)


class GenJobResponse(ApiModel):
    id: UUID
    oc_id: UUID | None
    oc: OcSummary | None = None
    kind: GenJobKind
    source: GenJobSource
    prompt: str
    style: GenJobStyle
    result_count: ResultCount
    status: GenJobStatus
    version: int = Field(description="Increases with each change of status.")
    result_media_ids: list[UUID]
    results: list[MediaResponse] = Field(default=[], description="Omits results that a moderator has hidden.")
    error: GenJobFailureReason | None = Field(description="Why the job has fewer results than resultCount.")
    created_at: datetime


class GenJobPage(Page[GenJobResponse]):
    pass


class GenAllowanceResponse(ApiModel):
    daily_limit: int
    remaining_count: int
    resets_at: datetime
    credit_price: int = Field(description="The cost of each result beyond remainingCount.")


class GenQuotaResponse(ApiModel):
    image: GenAllowanceResponse
    video: GenAllowanceResponse
    credit_balance: int
