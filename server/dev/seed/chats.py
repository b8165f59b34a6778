"""Seeds conversations and the recruiters' notes."""

from datetime import datetime
from typing import Any
from uuid import uuid4

import time_machine

from meguri.auth.sessions import Actor
from meguri.candidates.operations import update_candidate
from meguri.candidates.schemas import CandidateRequest
from meguri.chat.messages import mark_thread_read, send_message
from meguri.chat.schemas import MessageRequest
from meguri.chat.threads import open_interest_thread
from meguri.database import db


def replay_chat(
    sample: dict[str, Any],
    seeker: Actor,
    recruiter: Actor,
    starts_at: datetime,
    ends_at: datetime,
) -> None:
    """Send the sample's messages. Each side has read up to its own last message."""
    interval = (ends_at - starts_at) / (len(sample["messages"]) + 1)
    with time_machine.travel(starts_at, tick=False) as clock:
        thread_id = open_interest_thread(seeker.user_id, recruiter.get_company_id())
        for side, text in sample["messages"]:
            clock.shift(interval)
            sender = seeker if side == "seeker" else recruiter
            fields = MessageRequest(
                thread_id=thread_id, text=text, client_id=str(uuid4())
            )
            mark_thread_read(sender, thread_id, send_message(sender, fields).sequence)
        if "candidate" in sample:
            update_candidate(
                recruiter, thread_id, CandidateRequest(**sample["candidate"])
            )
        db.session.flush()
