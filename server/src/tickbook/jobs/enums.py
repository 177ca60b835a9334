from enum import StrEnum


class JobType(StrEnum):
    INDIVIDUAL_RETURN = "individualReturn"
    BUSINESS_RETURN = "businessReturn"
    BOOKKEEPING = "bookkeeping"
    PAYROLL = "payroll"
    ADVISORY = "advisory"
    OTHER = "other"


class JobStatus(StrEnum):
    NOT_STARTED = "notStarted"
    IN_PROGRESS = "inProgress"
    AWAITING_CLIENT = "awaitingClient"
    IN_REVIEW = "inReview"
    COMPLETE = "complete"
    CANCELLED = "cancelled"


class TaxForm(StrEnum):
    FORM_1040 = "1040"
    FORM_1065 = "1065"
    FORM_1120_S = "1120-S"
    FORM_1120 = "1120"
    FORM_1041 = "1041"
    FORM_990 = "990"
    FORM_941 = "941"
    FORM_940 = "940"
    FORM_W_2 = "W-2"
    FORM_1099_NEC = "1099-NEC"


CLOSED_STATUSES = (JobStatus.COMPLETE, JobStatus.CANCELLED)
RETURN_JOB_TYPES = (JobType.INDIVIDUAL_RETURN, JobType.BUSINESS_RETURN)
