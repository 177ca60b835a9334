"""The demo firm's threads and requests."""

from dataclasses import dataclass
from datetime import timedelta

from tickbook_dev.demo.firm import DemoFirm, Json

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class Conversation:
    """Writes to one thread. Each call names its author and how many minutes ago it happened."""

    firm: DemoFirm
    thread_id: str

    async def _post(self, minutes_ago: int, author: str, path: str, body: Json) -> Json:
        self.firm.clock.now = self.firm.now - timedelta(minutes=minutes_ago)
        return await self.firm.send_request(author, "POST", path, body)

    async def send_message(self, minutes_ago: int, author: str, text: str) -> None:
        await self._post(minutes_ago, author, f"/threads/{self.thread_id}/messages", {"body": text})

    async def send_request(
        self,
        minutes_ago: int,
        author: str,
        question: str,
        due_offset: int | None = None,
        blocked_job_key: str | None = None,
    ) -> Json:
        body: Json = {"threadId": self.thread_id, "question": question}
        if due_offset is not None:
            body["dueDate"] = self.firm.get_date(due_offset).isoformat()
        if blocked_job_key:
            body |= {"jobId": self.firm.jobs[blocked_job_key]["id"], "setAwaitingClient": True}
        return await self._post(minutes_ago, author, "/requests", body)

    async def answer_request(self, minutes_ago: int, author: str, request: Json, text: str) -> None:
        await self._post(minutes_ago, author, f"/requests/{request['id']}/answer", {"answer": text})

    async def mark_read(self, *member_names: str) -> None:
        path = f"/threads/{self.thread_id}"
        for name in member_names:
            page = await self.firm.send_request(name, "GET", f"{path}/messages?limit=1")
            body = {"lastReadSequence": page["items"][0]["sequence"]}
            await self.firm.send_request(name, "PUT", f"{path}/read-mark", body)


def _open_client_thread(firm: DemoFirm, client_name: str) -> Conversation:
    return Conversation(firm, firm.clients[client_name]["threadId"])


async def _write_portal_threads(firm: DemoFirm) -> None:
    bakery = _open_client_thread(firm, "Harbor Light Bakery")
    await bakery.send_message(
        6 * DAY, "Jo", "The last bank statement came in. You have it all now."
    )
    await bakery.send_message(6 * DAY - 25, "Sam", "Got it, thank you. We start this week.")
    await bakery.send_message(
        48, "Maya", "Your books tie out. Two questions and we can finish the return."
    )
    request = await bakery.send_request(47, "Maya", "When did you start using the new oven?")
    await bakery.send_request(46, "Maya", "Did the business pay your health insurance?", 2)
    await bakery.mark_read("Dan", "Maya", "Sam", "Jo")
    await bakery.answer_request(21, "Jo", request, "We bought the oven in June.")
    await bakery.send_message(20, "Jo", "I'll check the insurance with our bookkeeper tonight.")

    elena = _open_client_thread(firm, "Elena Vasquez")
    request = await elena.send_request(
        4 * DAY, "Sam", "What did you pay for the shares that you sold in August?"
    )
    await elena.answer_request(
        3 * DAY, "Elena", request, "$4,200 for one lot, $1,850 for the other."
    )
    await elena.send_message(3 * DAY - 40, "Sam", "Thanks, that is what we needed.")
    await elena.mark_read("Dan", "Maya", "Sam", "Elena")
    await elena.send_message(25, "Elena", "Is there anything else you need from me?")


async def _write_other_client_threads(firm: DemoFirm) -> None:
    requests = [
        ("Copper Kettle Café", DAY, "What was the $1,240 transfer on the 14th?", 1, "cafe close"),
        ("Marcus Bell", 5 * DAY, "Did you receive a 1099-R from your old employer?", -1, None),
    ]
    for client_name, minutes_ago, question, due_offset, job_key in requests:
        thread = _open_client_thread(firm, client_name)
        await thread.send_request(minutes_ago, "Maya", question, due_offset, job_key)
        await thread.mark_read("Dan", "Sam")

    questions = [
        "How many days did you work from home last year?",
        "Did you make all four estimated payments?",
        "What did you pay for child care, and to whom?",
    ]
    open_returns = [
        (name, job)
        for name, job in firm.jobs.items()
        if name in firm.clients and job["dueDate"] > firm.get_date(14).isoformat()
    ]
    for index, ((name, _job), question) in enumerate(zip(open_returns, questions, strict=False)):
        thread = _open_client_thread(firm, name)
        await thread.send_request((10 + index) * DAY, "Sam", question, 4 + index, name)
        await thread.mark_read("Dan", "Maya")

    messages = [
        ("Alder Dental", 2 * DAY, "Maya", "Payroll is ready and goes out on schedule."),
        ("Northside Partners", 6 * DAY, "Dan", "The K-1s will follow next week."),
        ("Redwood Fitness", 9 * DAY, "Maya", "Thanks for your time. The memo is on its way."),
    ]
    for client_name, minutes_ago, author, text in messages:
        thread = _open_client_thread(firm, client_name)
        await thread.send_message(minutes_ago, author, text)
        await thread.mark_read("Dan", "Maya", "Sam")


async def _write_internal_threads(firm: DemoFirm) -> None:
    firm.clock.now = firm.now - timedelta(days=8)
    member_uids = [firm.members[name].uid for name in ("Maya", "Sam", "Priya")]
    body = {"title": "Busy season plan", "memberUids": member_uids}
    team = Conversation(firm, (await firm.send_request("Dan", "POST", "/threads", body))["id"])
    await team.send_message(
        7 * DAY, "Dan", "Business returns first, then the 1040s as they arrive."
    )
    await team.send_message(7 * DAY - 12, "Priya", "I can take all the payroll filings.")
    await team.send_message(DAY + HOUR, "Maya", "I have room for reviews every afternoon.")
    await team.mark_read("Dan", "Maya", "Sam", "Priya")

    partnership = Conversation(firm, firm.jobs["partnership return"]["threadId"])
    await partnership.send_message(2 * DAY, "Dan", "Did the new partner buy in at book value?")
    await partnership.mark_read("Maya")
    await partnership.send_message(3 * HOUR, "Maya", "Yes. The capital accounts tie out now.")

    bakery = Conversation(firm, firm.jobs["bakery return"]["threadId"])
    await bakery.send_message(3 * DAY, "Maya", "Officer pay looks low next to the distributions.")
    await bakery.send_message(3 * DAY - 30, "Dan", "Agreed. I will raise it with Jo.")
    await bakery.mark_read("Dan", "Maya")

    review = Conversation(firm, firm.jobs["second round"]["threadId"])
    await review.send_message(35, "Sam", "@Maya Chen the basis is in for both sales.")


async def create_conversations(firm: DemoFirm) -> None:
    await _write_portal_threads(firm)
    await _write_other_client_threads(firm)
    await _write_internal_threads(firm)
