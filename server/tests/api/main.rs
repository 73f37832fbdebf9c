//! Integration tests: each starts the real server on a database of its own. They are one binary,
//! so that the dependencies are linked once.

mod back_office;
mod health;
mod map;
mod openapi;
mod support;
