"""The notice outbox and its delivery by push and e-mail."""
