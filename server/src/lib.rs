//! The API and back office of the «Дом в строю» app.

pub mod association;
pub mod back_office;
pub mod calendar;
pub mod catalog;
mod cleanup;
pub mod cli;
pub mod content_cache;
pub mod database;
pub mod error;
pub mod files;
mod health;
pub mod help_requests;
pub mod http;
pub mod imports;
pub mod lookups;
pub mod mail;
mod map;
pub mod news;
pub mod offers;
pub mod records;
pub mod regions;
pub mod router;
pub mod server;
pub mod settings;
pub mod state;
pub mod task_queue;
pub mod validation;
