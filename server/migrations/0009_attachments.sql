CREATE TABLE attachments (
    help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
    id uuid NOT NULL,
    -- The object's name in the file store; NULL once the file has expired.
    file_id uuid,
    content_type text NOT NULL,
    size_bytes integer NOT NULL CHECK (size_bytes > 0),
    uploaded_at timestamptz NOT NULL DEFAULT now(),
    -- These three are NULL until a reply references the upload.
    reply_id uuid,
    position integer,
    file_name text,
    PRIMARY KEY (help_request_id, id),
    FOREIGN KEY (help_request_id, reply_id) REFERENCES replies ON DELETE CASCADE,
    CHECK (num_nulls(reply_id, position, file_name) IN (0, 3))
);

CREATE INDEX attachments_unreferenced_index ON attachments (uploaded_at) WHERE reply_id IS NULL;
CREATE INDEX attachments_unexpired_index ON attachments (help_request_id) WHERE file_id IS NOT NULL;

-- Objects to delete from the file store. A row outlives a file store outage and a restart.
CREATE TABLE attachment_file_deletions (
    file_id uuid PRIMARY KEY,
    due_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX attachment_file_deletions_due_at_index ON attachment_file_deletions (due_at);

CREATE FUNCTION enqueue_attachment_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO attachment_file_deletions (file_id) VALUES (OLD.file_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER attachments_enqueue_file_deletion
    AFTER UPDATE OF file_id OR DELETE ON attachments
    FOR EACH ROW WHEN (OLD.file_id IS NOT NULL)
    EXECUTE FUNCTION enqueue_attachment_file_deletion();

CREATE VIEW replies_with_attachments AS
SELECT
    help_request_id, id, specialist_id, text, at,
    CASE WHEN specialist_id IS NULL THEN 'user' ELSE 'specialist' END AS author,
    to_json(ARRAY(
        SELECT json_build_object(
            'id', id, 'fileName', file_name, 'contentType', content_type, 'sizeBytes', size_bytes
        )
        FROM attachments
        WHERE help_request_id = replies.help_request_id AND reply_id = replies.id
        ORDER BY position
    )) AS attachments
FROM replies;
