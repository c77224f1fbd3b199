from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the application registers every feature's tables.
import waymeter.app  # noqa: F401
from waymeter.config import DatabaseSettings
from waymeter.database import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
