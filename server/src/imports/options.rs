//! Cells that hold one of a fixed set of values.

use std::collections::HashMap;

use super::CellError;
use super::text::to_match_key;

pub struct OptionParser<T> {
    /// Keyed by match key and by each spelling seen so far, which avoids normalizing every cell.
    values: HashMap<String, T>,
    labels: Vec<&'static str>,
}

impl<T: Copy> OptionParser<T> {
    /// Each option is a value, the label that error messages list, and other accepted names.
    pub fn new(
        options: impl IntoIterator<Item = (T, &'static str, &'static [&'static str])>,
    ) -> Self {
        let mut parser = Self {
            values: HashMap::new(),
            labels: Vec::new(),
        };
        for (value, label, aliases) in options {
            let names = aliases.iter().chain([&label]);
            parser
                .values
                .extend(names.map(|name| (to_match_key(name), value)));
            parser.labels.push(label);
        }
        parser
    }

    pub fn parse(&mut self, text: &str) -> Result<T, CellError> {
        if let Some(value) = self.values.get(text) {
            return Ok(*value);
        }
        let value = self.values.get(&to_match_key(text)).copied();
        let value = value.ok_or_else(|| CellError::UnknownOption(self.labels.clone()))?;
        self.values.insert(text.to_owned(), value);
        Ok(value)
    }
}
