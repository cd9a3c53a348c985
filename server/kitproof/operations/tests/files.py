def read_files(directory):
    return {path: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


def empty_file(path):
    path.write_bytes(b"")


def truncate_file(path):
    path.write_bytes(path.read_bytes()[:-1])


def flip_last_byte(path):
    content = path.read_bytes()
    path.write_bytes(content[:-1] + bytes([content[-1] ^ 0xFF]))
