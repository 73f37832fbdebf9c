-- The ID of the last transaction that changed each group of public content. Every instance polls
-- this row to learn when its cached responses are outdated.
CREATE TABLE content_versions (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    catalog bigint NOT NULL DEFAULT 0,
    other_content bigint NOT NULL DEFAULT 0
);

INSERT INTO content_versions DEFAULT VALUES;

CREATE FUNCTION update_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'properties' THEN
        UPDATE content_versions SET catalog = txid_current() WHERE catalog <> txid_current();
    ELSE
        UPDATE content_versions SET other_content = txid_current()
        WHERE other_content <> txid_current();
    END IF;
    RETURN NULL;
END
$$;

-- The triggers are deferred, so a long import locks the version row only while it commits.
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON properties
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON regions
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON bank_offers
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON scheme_params
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON news_items
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
CREATE CONSTRAINT TRIGGER content_changed AFTER INSERT OR UPDATE OR DELETE ON association
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_content_version();
