"""A chat with one attachment of each kind, stored through the real upload path."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from dev.illustrations import MORNING, SUNSET, draw_landscape
from dev.sample_media import build_recording, build_video
from dev.seed.demo import Demo
from emcee_server.attachments.service import create_upload
from emcee_server.chats.models import Membership, RoomType
from emcee_server.chats.service import create_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.service import send_message

_PACKING_LIST = b"Boots\nRain jacket\nTwo liters of water\nMore snacks than last time\n"


def add_demo_data(demo: Demo) -> None:
    posts = [
        ("Theo", "Morning.jpg", draw_landscape(MORNING, 1200, 800), ""),
        ("Theo", "Valley.mp4", build_video(6), ""),
        ("Sam", "Summit.jpg", draw_landscape(SUNSET, 1500, 1000), "Worth the climb"),
        ("Noor", "Packing list.txt", _PACKING_LIST, "For next time"),
        ("Noor", "voice.wav", build_recording(12), ""),
    ]
    locked_chat = create_chat(demo.users["Sam"].id, "Sunday hike", RoomType.GENERAL)
    chat = locked_chat.chat
    for name in ("Noor", "Theo"):
        db.session.add(Membership(chat_id=chat.id, user_id=demo.users[name].id))
        locked_chat.member_ids.append(demo.users[name].id)
    sent_at = get_current_time() - timedelta(days=4)
    for author_name, file_name, content, caption in posts:
        author_id, client_id = demo.users[author_name].id, uuid4()
        with TemporaryDirectory() as directory:
            path = Path(directory, "upload")
            path.write_bytes(content)
            is_voice = file_name.endswith(".wav")
            upload = create_upload(path, chat.id, author_id, client_id, file_name, is_voice)
        result = send_message(locked_chat, author_id, client_id, caption, attachment_id=upload.id)
        sent_at += timedelta(minutes=1)
        result.message.created_at = chat.last_message_at = sent_at
    db.session.flush()
    for member_id in locked_chat.member_ids:
        db.session.get_one(Membership, (chat.id, member_id)).last_read_sequence_number = len(posts)
