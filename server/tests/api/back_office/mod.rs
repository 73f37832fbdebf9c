mod guard;
mod sign_in;
