{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{% if let Some(files_expire_at) = files_expire_at %}
  {% call ui::notice("info") %}
    {% if request.state == HelpRequestState::Closed %}Заявитель закрыл обращение{% else %}Обращение завершено{% endif %}, писать в нём больше нельзя.
    {% if self.has_files() && !self.are_files_expired() %}Файлы хранятся до {{ files_expire_at|date }}&nbsp;года.{% endif %}
  {% endcall %}
{% endif %}

{# A reply that was refused because the request had just ended stays on the page to be copied. #}
{% if !request.state.is_ended() || form.has_errors() %}
  <form class="card stack" method="post" action="{{ path }}/replies" enctype="multipart/form-data" data-warn-unsaved>
    <input type="hidden" name="formId" value="{{ form_id }}">
    {% if form.has_errors() && !request.state.is_ended() %}
      {% call ui::notice("error") %}Ответ не отправлен. Если к нему были прикреплены файлы, выберите их заново.{% endcall %}
    {% endif %}
    {% if request.state.is_ended() %}
      {{ fields::textarea(form, "text", "Неотправленный ответ", rows=5) }}
    {% else %}
      {{ fields::textarea(form, "text", "Ответ", rows=5) }}
      {{ fields::file(form, "files", "Файлы", "application/pdf,image/jpeg,image/png,image/webp", multiple=true, hint="PDF, JPEG, PNG или WebP, до 10 файлов по 10 МБ") }}
      <div class="row">
        <button class="button button-primary">{{ ui::icon("send") }}Отправить</button>
        <span class="muted">Заявитель увидит ответ в приложении</span>
      </div>
    {% endif %}
  </form>
{% endif %}
