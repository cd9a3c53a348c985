from contextlib import asynccontextmanager

from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10
UNAUTHORISED_CLOSE = {"type": "websocket.close", "code": 4401}


@asynccontextmanager
async def open_socket(access_token):
    """Yield the communicator and the server's reply to the token."""
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    await socket.send_json_to({"token": access_token})
    try:
        yield socket, await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)
