//! Reading pages and filling in their forms as a browser does.

use std::collections::HashMap;

use quick_xml::escape::unescape;

use crate::support::{TestClient, TestResponse};

/// The fields that a browser would submit for a page's editor form.
pub struct EditorForm {
    path: String,
    fields: Vec<(String, String)>,
}

impl EditorForm {
    pub async fn open(client: &TestClient, path: &str) -> Self {
        Self::parse(path, &client.get_page(path).await)
    }

    pub fn parse(path: &str, html: &str) -> Self {
        // The content of a template element is not part of the form.
        let parts = html
            .split("<template>")
            .filter_map(|part| part.rsplit("</template>").next());
        let [form] = &select_elements(&parts.collect::<String>(), "[data-warn-unsaved]")[..] else {
            panic!("expected one editor form at {path}");
        };
        let controls = select_elements(&form.html, "input,select,textarea").into_iter();
        let fields = controls
            .filter_map(|control| Some((control.get_attribute("name")?, read_value(&control)?)));
        Self {
            path: path.to_owned(),
            fields: fields.collect(),
        }
    }

    /// Replaces all values of each field that `fields` names.
    pub fn fill_in(mut self, fields: &[(&str, &str)]) -> Self {
        self.fields
            .retain(|(name, _)| fields.iter().all(|(field, _)| field != name));
        self.fields.extend(
            fields
                .iter()
                .map(|(name, value)| (name.to_string(), value.to_string())),
        );
        self
    }

    pub fn remove_field(mut self, field: &str) -> Self {
        self.fields.retain(|(name, _)| name != field);
        self
    }

    pub fn get_values(&self, field: &str) -> Vec<&str> {
        self.fields
            .iter()
            .filter(|(name, _)| name == field)
            .map(|(_, value)| value.as_str())
            .collect()
    }

    pub async fn submit(&self, client: &TestClient) -> TestResponse {
        let fields: Vec<_> = self
            .fields
            .iter()
            .map(|(name, value)| (name.as_str(), value.as_str()))
            .collect();
        client.post_form(&self.path, &fields).await
    }
}

impl TestClient {
    /// Opens the editor at `path`, types `fields` and submits the form.
    pub async fn submit_editor(&self, path: &str, fields: &[(&str, &str)]) -> TestResponse {
        EditorForm::open(self, path)
            .await
            .fill_in(fields)
            .submit(self)
            .await
    }
}

impl TestResponse {
    /// Returns `field: message` for each error that a refused form shows by its field.
    #[track_caller]
    pub fn list_form_errors(&self) -> Vec<String> {
        assert_eq!(self.status, 422);
        let describe_error = |description: Element| {
            let field = description.get_attribute("id")?.replace("-description", "");
            Some(format!(
                "{field}: {}",
                select_texts(&description.html, ".field-error").pop()?
            ))
        };
        select_elements(self.text(), ".field-description")
            .into_iter()
            .filter_map(describe_error)
            .collect()
    }
}

/// Returns the text of each element that matches `selector`, with white space collapsed.
pub fn select_texts(html: &str, selector: &str) -> Vec<String> {
    let elements = select_elements(html, selector).into_iter();
    elements
        .map(|element| {
            element
                .text
                .split_whitespace()
                .collect::<Vec<_>>()
                .join(" ")
        })
        .collect()
}

struct Element {
    name: String,
    attributes: HashMap<String, String>,
    html: String,
    text: String,
}

impl Element {
    fn get_attribute(&self, name: &str) -> Option<String> {
        self.attributes.get(name).cloned()
    }
}

/// The parser supports no combinators in `selector`.
fn select_elements(html: &str, selector: &str) -> Vec<Element> {
    let decode_entities = |text: &str| {
        unescape(&text.replace("&nbsp;", "\u{a0}"))
            .unwrap()
            .into_owned()
    };
    let document = tl::parse(html, tl::ParserOptions::default()).unwrap();
    let parser = document.parser();
    let tags = document
        .query_selector(selector)
        .unwrap()
        .filter_map(|node| node.get(parser)?.as_tag());
    tags.map(|tag| Element {
        name: tag.name().as_utf8_str().into_owned(),
        attributes: tag
            .attributes()
            .iter()
            .map(|(name, value)| {
                (
                    name.into_owned(),
                    decode_entities(&value.unwrap_or_default()),
                )
            })
            .collect(),
        html: tag.raw().as_utf8_str().into_owned(),
        text: decode_entities(&tag.inner_text(parser)),
    })
    .collect()
}

fn read_value(control: &Element) -> Option<String> {
    match (
        control.name.as_str(),
        control.get_attribute("type").as_deref(),
    ) {
        ("textarea", _) => Some(control.text.replace('\n', "\r\n")),
        ("select", _) => {
            let options = select_elements(&control.html, "option");
            let selected = options
                .iter()
                .find(|option| option.get_attribute("selected").is_some());
            selected.or(options.first())?.get_attribute("value")
        }
        (_, Some("radio")) => control
            .get_attribute("checked")
            .and(control.get_attribute("value")),
        _ => control.get_attribute("value"),
    }
}
