mod database_outage;
mod file_store_outage;
mod generated_requests;
mod hanging_database;
mod killed_server;
mod logs;
mod two_instances;
