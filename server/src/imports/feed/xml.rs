//! Splits a feed into its top-level elements, which are then deserialized one at a time.

use quick_xml::Reader;
use quick_xml::events::Event;
use serde::Deserialize;

use crate::imports::{MAX_ROW_COUNT, Rejection};

pub const MAX_XML_DEPTH: usize = 32;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum FeedFormat {
    Yandex,
    Cian,
    Domclick,
}

impl FeedFormat {
    fn from_root_name(root_name: &str) -> Result<Self, Rejection> {
        match root_name {
            "realty-feed" => Ok(Self::Yandex),
            "feed" | "Feed" => Ok(Self::Cian),
            "complexes" => Ok(Self::Domclick),
            _ => Err(Rejection::UnknownFeedFormat),
        }
    }

    /// Whether a child of the root with this name holds listings.
    fn is_item(self, element_name: &str) -> bool {
        match self {
            Self::Domclick => element_name == "complex",
            Self::Yandex | Self::Cian => self.is_listing(element_name),
        }
    }

    fn is_listing(self, element_name: &str) -> bool {
        match self {
            Self::Yandex => element_name == "offer",
            Self::Cian => matches!(element_name, "object" | "Object"),
            Self::Domclick => element_name == "flat",
        }
    }
}

/// A well-formed feed within the limits on depth and listing count.
pub struct FeedDocument<'a> {
    pub format: FeedFormat,
    text: &'a str,
    item_ranges: Vec<std::ops::Range<usize>>,
}

impl<'a> FeedDocument<'a> {
    pub fn parse(text: &'a str) -> Result<Self, Rejection> {
        let mut reader = Reader::from_str(text);
        reader.config_mut().expand_empty_elements = true;
        reader.config_mut().allow_dangling_amp = true;
        let format = read_root(&mut reader)?;

        let mut item_ranges = Vec::new();
        let (mut depth, mut item_start, mut listing_count) = (1, 0, 0);
        loop {
            let offset = reader.buffer_position() as usize;
            let reject = |cause: &str| create_syntax_rejection(text, offset, cause);
            match reader.read_event() {
                Ok(Event::Start(_)) if depth == 0 => return Err(reject("second root element")),
                Ok(Event::Start(element)) => {
                    if depth == 1 {
                        item_start = offset;
                    }
                    depth += 1;
                    listing_count += usize::from(format.is_listing(element.local_name().as_ref()));
                }
                Ok(Event::End(element)) => {
                    depth -= 1;
                    if depth == 1 && format.is_item(element.local_name().as_ref()) {
                        item_ranges.push(item_start..reader.buffer_position() as usize);
                    }
                }
                Ok(Event::Eof) if depth == 0 => break,
                Ok(Event::Eof) => return Err(reject("the root element is not closed")),
                Ok(_) => {}
                Err(error) => return Err(reject(&error.to_string())),
            }
            if depth > MAX_XML_DEPTH {
                return Err(Rejection::NestingTooDeep);
            }
            if listing_count.max(item_ranges.len()) > MAX_ROW_COUNT {
                return Err(Rejection::TooManyRows);
            }
        }
        Ok(Self {
            format,
            text,
            item_ranges,
        })
    }

    /// Only XML's predefined entities are resolved; any other in a deserialized field is an error.
    pub fn deserialize_items<T: Deserialize<'a>>(
        &self,
    ) -> impl Iterator<Item = Result<T, Rejection>> {
        self.item_ranges.iter().map(|range| {
            let mut reader = quick_xml::NsReader::from_str(&self.text[range.clone()]);
            reader.config_mut().allow_dangling_amp = true;
            T::deserialize(&mut quick_xml::de::Deserializer::borrowing(reader)).map_err(|error| {
                create_syntax_rejection(self.text, range.start, &error.to_string())
            })
        })
    }
}

fn read_root(reader: &mut Reader<&[u8]>) -> Result<FeedFormat, Rejection> {
    loop {
        match reader.read_event() {
            Ok(Event::Start(root)) => {
                return FeedFormat::from_root_name(root.local_name().as_ref());
            }
            Ok(Event::Eof) | Err(_) => return Err(Rejection::UnknownFeedFormat),
            Ok(_) => {}
        }
    }
}

fn create_syntax_rejection(text: &str, offset: usize, cause: &str) -> Rejection {
    let preceding_bytes = text.bytes().take(offset);
    Rejection::MalformedXml {
        line_number: 1 + preceding_bytes.filter(|byte| *byte == b'\n').count(),
        cause: cause.to_owned(),
    }
}
