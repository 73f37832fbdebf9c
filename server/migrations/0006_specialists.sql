-- Specialists are disabled and never deleted, so keys that reference them need no delete action.
CREATE TABLE specialists (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    login text NOT NULL UNIQUE CHECK (login <> ''),
    name text NOT NULL CHECK (name <> ''),
    -- An argon2 hash in PHC string format.
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    disabled_at timestamptz
);

CREATE TABLE specialist_sessions (
    -- The SHA-256 hash of the cookie value, so that a copy of the database opens no session.
    token_hash bytea PRIMARY KEY,
    specialist_id uuid NOT NULL REFERENCES specialists ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- Recent sign-in attempts that failed or are still being verified.
CREATE TABLE sign_in_attempts (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    -- Hashed, because people sometimes type their password into the login field.
    login_hash bytea NOT NULL,
    address text NOT NULL,
    attempted_at timestamptz NOT NULL DEFAULT now()
);
