mod guard;
mod imports;
mod requests;
mod sign_in;
