mod database_outage;
mod file_store_outage;
mod killed_server;
mod logs;
mod two_instances;
