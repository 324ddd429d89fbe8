from collections.abc import Callable
from threading import BoundedSemaphore
from typing import ParamSpec, TypeVar

from gevent.threadpool import ThreadPoolExecutor

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# Bounds a process's memory: one decoded copy of the largest picture takes 200 MB.
_running_calls = BoundedSemaphore(2)


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Call `function` in a native thread, with no app context, while the event loop runs."""
    with _running_calls, ThreadPoolExecutor(max_workers=1) as executor:
        result: ResultT = executor.submit(function, *args, **kwargs).result()
        return result
