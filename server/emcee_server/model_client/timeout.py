"""An overall timeout for a blocking iterator.

HTTP clients apply their timeout to each read, so a response that trickles in never exceeds it.
"""

import queue
import threading
import time
from collections.abc import Generator, Iterator
from contextlib import closing
from typing import TypeVar

from emcee_server.model_client.interface import ModelTimeoutError

ItemT = TypeVar("ItemT")


def iterate_with_timeout(
    items: Generator[ItemT, None, None], timeout_seconds: float
) -> Iterator[ItemT]:
    """Yield from `items`, or raise `ModelTimeoutError` once `timeout_seconds` have elapsed.

    `items` runs in its own thread, and is closed at its next item after the consumer stops.
    """
    deadline = time.monotonic() + timeout_seconds
    results: queue.Queue[ItemT | Exception] = queue.Queue()
    consumer_stopped = threading.Event()

    def produce_results() -> None:
        try:
            with closing(items):
                while not consumer_stopped.is_set():
                    results.put(next(items))
        except Exception as error:  # Includes the StopIteration that ends `items`.
            results.put(error)

    threading.Thread(target=produce_results, daemon=True).start()
    try:
        while (remaining_seconds := deadline - time.monotonic()) > 0:
            try:
                result = results.get(timeout=remaining_seconds)
            except queue.Empty:
                break
            if isinstance(result, StopIteration):
                return
            if isinstance(result, Exception):
                raise result
            yield result
        raise ModelTimeoutError(f"No complete response within timeout_seconds={timeout_seconds}")
    finally:
        consumer_stopped.set()
