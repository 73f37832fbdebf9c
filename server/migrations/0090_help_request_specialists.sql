-- Specialists are disabled and never deleted, so these keys need no index and no delete action.
ALTER TABLE help_requests
    ADD FOREIGN KEY (assignee_id) REFERENCES specialists,
    ADD FOREIGN KEY (erased_by_id) REFERENCES specialists;
ALTER TABLE help_request_transitions ADD FOREIGN KEY (specialist_id) REFERENCES specialists;
ALTER TABLE replies ADD FOREIGN KEY (specialist_id) REFERENCES specialists;
