{% import "back_office/macros/ui.html" as ui %}

<section class="card stack">
  <h2>Переписка</h2>
  <div class="conversation">
    <article class="message">
      <p class="message-author">{{ request.name }}</p>
      {% if request.text.is_empty() %}
        <p class="muted">Обращение отправлено без текста</p>
      {% else %}
        <p class="message-text">{{ request.text }}</p>
      {% endif %}
      <time>{{ request.created_at|date_time }}</time>
    </article>
    {% for reply in replies %}
      <article class="message{% if reply.specialist_name.is_some() %} own{% endif %}"{% if loop.last %} id="last-reply"{% endif %}>
        <p class="message-author">{{ reply.specialist_name.as_ref().unwrap_or(request.name) }}</p>
        {% if !reply.text.is_empty() %}<p class="message-text">{{ reply.text }}</p>{% endif %}
        {% for attachment in reply.attachments.iter() %}
          <a class="attachment"{% if !self.are_files_expired() %} href="{{ path }}/attachments/{{ attachment.id }}" target="_blank"{% endif %}>
            {% if attachment.content_type.starts_with("image/") %}{{ ui::icon("image") }}{% else %}{{ ui::icon("document") }}{% endif %}
            <span>
              <strong>{{ attachment.file_name }}</strong>
              <small>{% if self.are_files_expired() %}Срок хранения истёк{% else %}{{ attachment.size_bytes|file_size }}{% endif %}</small>
            </span>
          </a>
        {% endfor %}
        <time>{{ reply.at|date_time }}</time>
      </article>
    {% endfor %}
  </div>
</section>
