from meguri.auth.events import authenticate_socket
from meguri.auth.live_events import Payload
from meguri.chat.messages import send_message
from meguri.chat.presenters import present_message
from meguri.chat.schemas import MessageRequest, MessageResponse
from meguri.chat.threads import get_side
from meguri.transaction import commit_transaction


def handle_message_send(payload: object = None, *_extra_arguments: object) -> Payload:
    actor = authenticate_socket()
    side = get_side(actor)
    message = send_message(actor, MessageRequest.model_validate(payload))
    acknowledgement = MessageResponse.serialize(present_message(message, side))
    commit_transaction()
    return acknowledgement
