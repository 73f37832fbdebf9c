mod guard;
mod requests;
mod imports;
mod sign_in;
