//! Integration tests: each starts the real server on a database of its own. They are one binary,
//! so that the dependencies are linked once.

mod association;
mod back_office;
mod cli;
mod content_cache;
mod content_import;
mod faults;
mod health;
mod help_requests;
mod imports;
mod lookups;
mod map;
mod middleware;
mod news;
mod offers;
mod openapi;
mod photo_cleanup;
mod photos;
mod properties;
mod property_input;
mod rate_limits;
mod regions;
mod stored_database;
mod support;
mod validation;
