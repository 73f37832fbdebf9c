mod guard;
mod requests;
mod sign_in;
