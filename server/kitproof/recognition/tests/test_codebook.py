from django.core.management import call_command


def test_codebook_command_is_reproducible(tmp_path):
    output_paths = [tmp_path / "first.npz", tmp_path / "second.npz"]

    for output_path in output_paths:
        call_command("build_codebook", output_path=output_path, image_count=2)

    assert output_paths[0].read_bytes() == output_paths[1].read_bytes()
