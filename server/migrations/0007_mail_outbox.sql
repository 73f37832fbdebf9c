-- Mail to the specialists, written in the transaction that causes it and deleted once sent.
CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subject text NOT NULL,
    body text NOT NULL,
    link_path text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX mail_outbox_next_attempt_at_index ON mail_outbox (next_attempt_at);
