//! Recognizes long numbers that a spreadsheet program has rounded to 15 significant digits.

use crate::imports::numbers::has_only_digits;

const SIGNIFICANT_DIGIT_COUNT: usize = 15;
/// A 20-digit number has 19 digits once it has lost a leading zero.
const MIN_CHECKED_LENGTH: usize = 19;
/// One genuine 20-digit number in 100,000 ends in five zeros. One in this many is not chance.
const MAX_ROWS_PER_ROUNDED_NUMBER: usize = 1000;

/// Matches `1,23457E+19` and `1.23457E19`, but not a certificate number such as `12E345`.
pub fn has_exponent(number: &str) -> bool {
    number.contains(['E', 'e', 'Е'])
        && number.contains(['+', ',', '.'])
        && number
            .replace(',', ".")
            .replace('Е', "E")
            .parse::<f64>()
            .is_ok()
}

/// A cell in a number format is exported to CSV in full, with zeros after the 15th digit.
pub fn ends_in_rounding_zeros(number: &str) -> bool {
    number.len() >= MIN_CHECKED_LENGTH
        && has_only_digits(number)
        && !number.starts_with('0')
        && number.trim_end_matches('0').len() <= SIGNIFICANT_DIGIT_COUNT
}

pub fn exceeds_chance(zero_ended_count: usize, row_count: usize) -> bool {
    zero_ended_count * MAX_ROWS_PER_ROUNDED_NUMBER >= row_count
}
