"""HTTP calls that the tests of threads, requests, events and notifications share."""


async def find_thread_id(actor, **query):
    [thread] = (await actor.get("/threads", params=query)).json()["items"]
    return thread["id"]


async def post_message(actor, thread_id, body="Hello"):
    response = await actor.post(f"/threads/{thread_id}/messages", json={"body": body})
    assert response.status_code == 201, response.text
    return response.json()


async def send_request(actor, thread_id, **fields):
    body = {"threadId": thread_id, "question": "When did you buy the oven?", **fields}
    response = await actor.post("/requests", json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def mark_read(actor, thread_id, sequence):
    response = await actor.put(
        f"/threads/{thread_id}/read-mark", json={"lastReadSequence": sequence}
    )
    assert response.status_code == 200, response.text
    return response.json()


async def answer_request(actor, request, **options):
    path = f"/requests/{request['id']}/answer"
    return await actor.post(path, json={"answer": "In June."}, **options)
