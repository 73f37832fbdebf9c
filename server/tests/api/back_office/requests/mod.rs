mod actions;
mod inbox;
mod reply_form;
