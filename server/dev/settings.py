from pathlib import Path

from meguri.settings import Settings

DATA_DIRECTORY = Path(__file__).parent / "data"


class DevSettings(Settings):
    """Defaults for one machine. Environment variables still override them."""

    database_url: str = "postgresql://localhost/meguri_dev"
    redis_url: str = "redis://localhost:6379"
    redis_key_prefix: str = "meguri_dev"
    jwt_secret_key: str = "development-only-secret-key-of-meguri"
    mail_server: str = "127.0.0.1"
    mail_port: int = 1025
    mail_use_tls: bool = False
    mail_default_sender: str = "Meguri <no-reply@example.com>"
    upload_directory: Path = DATA_DIRECTORY / "uploads"
