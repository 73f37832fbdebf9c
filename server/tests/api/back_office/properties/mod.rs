mod editor;
mod feeds;
mod list;
