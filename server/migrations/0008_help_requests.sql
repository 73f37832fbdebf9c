CREATE TYPE help_request_type AS ENUM ('mortgage', 'repeat', 'lawyer');
CREATE TYPE help_request_state AS ENUM (
    'sent', 'in_review', 'in_progress', 'documents_needed', 'completed', 'closed'
);

CREATE TABLE help_requests (
    id uuid PRIMARY KEY,
    number bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    -- Erasure sets device_id to NULL and empties name, phone and text.
    device_id uuid,
    type help_request_type NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    text text NOT NULL CHECK (char_length(text) <= 2000),
    property_id text REFERENCES properties ON DELETE SET NULL,
    -- The property's name when the request was created.
    property_name text,
    state help_request_state NOT NULL DEFAULT 'sent',
    assignee_id uuid REFERENCES specialists,
    -- The time of the oldest user message that has no answer; NULL when there is none.
    awaiting_since timestamptz DEFAULT now(),
    consented_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    ended_at timestamptz,
    erased_at timestamptz,
    erased_by_id uuid REFERENCES specialists,
    CONSTRAINT help_requests_personal_data_check CHECK (
        CASE WHEN erased_at IS NULL
            THEN device_id IS NOT NULL AND char_length(name) BETWEEN 2 AND 60 AND phone ~ '^7[0-9]{10}$'
            ELSE device_id IS NULL AND name = '' AND phone = '' AND text = ''
        END
    ),
    CONSTRAINT help_requests_ended_at_check CHECK (
        (ended_at IS NOT NULL) = (state IN ('completed', 'closed'))
    )
);

CREATE INDEX help_requests_device_id_index ON help_requests (device_id);
CREATE INDEX help_requests_phone_index ON help_requests (phone);
CREATE INDEX help_requests_state_index ON help_requests (state, number);
CREATE INDEX help_requests_awaiting_since_index ON help_requests (awaiting_since, number)
    WHERE awaiting_since IS NOT NULL;
CREATE INDEX help_requests_assignee_id_index ON help_requests (assignee_id, state, number);
CREATE INDEX help_requests_property_id_index ON help_requests (property_id)
    WHERE property_id IS NOT NULL;

-- These columns are correlated. Assuming independence, the planner would scan the whole table
-- for an inbox filter that matches no row.
CREATE STATISTICS help_requests_filter_statistics (mcv) ON state, assignee_id FROM help_requests;

-- Every state after the initial `sent`, whose time is help_requests.created_at.
CREATE TABLE help_request_transitions (
    help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    state help_request_state NOT NULL,
    -- NULL when the user is the author.
    specialist_id uuid REFERENCES specialists,
    PRIMARY KEY (help_request_id, at)
);

CREATE TABLE replies (
    help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
    id uuid NOT NULL,
    -- NULL when the user is the author.
    specialist_id uuid REFERENCES specialists,
    text text NOT NULL,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (help_request_id, id)
);

CREATE FUNCTION notify_help_request_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('help_request_changes', OLD.device_id::text);
    RETURN NULL;
END
$$;

-- An insert sends no notification: the device receives the new request in the response, and
-- NOTIFY takes a cluster-wide lock that would serialize the commits of all submits.
CREATE TRIGGER help_requests_notify_change
    AFTER UPDATE OF updated_at OR DELETE ON help_requests
    FOR EACH ROW WHEN (OLD.device_id IS NOT NULL)
    EXECUTE FUNCTION notify_help_request_change();
