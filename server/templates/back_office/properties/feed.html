{% if let Some(feed_name) = property.feed_name %}
<section class="card stack">
  {{ editor::section_heading("Фид застройщика", "Данные обновляются при импорте фида «{}». Фото и поля, которые вы измените, импорт не трогает."|format(feed_name)) }}
  {% for field in property.edited_feed_fields %}
    <div class="edited-field">
      <div><strong>{{ field.label }}</strong><p class="muted">Изменено вручную</p></div>
      {{ ui::dialog_button("reset-{}"|format(field.names[0]), "Из фида", class="button-small", icon="refresh") }}
    </div>
  {% endfor %}
</section>
{% endif %}
