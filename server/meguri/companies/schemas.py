import datetime as dt
from uuid import UUID

from apiflask.fields import UploadFile

from meguri.companies.models import EmploymentType
from meguri.schemas import Schema
from meguri.vocabularies import Industry, Prefecture


class PositionResponse(Schema):
    id: UUID
    title: str
    employment_type: EmploymentType
    salary_min: int | None
    salary_max: int | None
    location: str


class CompanySummaryResponse(Schema):
    id: UUID
    name: str
    industry: Industry
    prefecture: Prefecture
    logo_url: str | None


class CompanyResponse(CompanySummaryResponse):
    employees: int
    summary: str
    positions: list[PositionResponse]


class ExhibitResponse(Schema):
    id: UUID
    fair_id: UUID
    company_id: UUID
    booth_no: str
    engineer_hiring: bool


class ExhibitWithCompanyResponse(ExhibitResponse):
    company: CompanyResponse


class ExhibitListResponse(Schema):
    exhibits: list[ExhibitWithCompanyResponse]
    publish_at: dt.datetime
    published: bool


class CompanyDetailResponse(Schema):
    company: CompanyResponse
    exhibits: list[ExhibitResponse]


class BookmarkListResponse(Schema):
    bookmarks: list[CompanySummaryResponse]


class LogoRequest(Schema):
    logo: UploadFile
