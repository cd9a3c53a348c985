from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, thread_count):
    """Call `function(index)` on `thread_count` threads at once and return the results in index order."""
    barrier = Barrier(thread_count)

    def run_thread(index):
        barrier.wait()
        try:
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_thread, range(thread_count)))
