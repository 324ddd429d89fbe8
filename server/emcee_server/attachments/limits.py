"""The limits on uploads, and the errors for a file that is refused."""

from emcee_server.errors import InvalidInputError, TooLargeError

MAX_UPLOAD_BYTES = 25 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# The app stops recording after 10 minutes.
MAX_VOICE_SECONDS = 11 * 60


class FileTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("file_too_large", f"The body exceeds {MAX_UPLOAD_BYTES} bytes.")


class TooManyPixelsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("too_many_pixels", f"The picture exceeds {MAX_PIXEL_COUNT} pixels.")


class RecordingTooLongError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("recording_too_long", f"The audio exceeds {MAX_VOICE_SECONDS} seconds.")


class UnreadableMediaError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("media_unreadable", "The file is damaged or uses an unsupported codec.")
